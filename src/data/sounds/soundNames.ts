import type { Chestpiece, Maneuver, SoundSource } from '../api';

export const sourceNames: Record<SoundSource, string> = {
  simulated: 'Simulated',
  real: 'Real patient',
};

export const chestpieceNames: Record<Chestpiece, string> = { diaphragm: 'Diaphragm', bell: 'Bell' };

export const maneuverNames: Record<Maneuver, string> = {
  inspiration: 'Breathing in',
  valsalva: 'Valsalva strain',
  standing: 'Standing',
  squatting: 'Squatting',
  handgrip: 'Handgrip',
  left_lateral: 'Lying on the left side',
  sitting_forward: 'Sitting forward',
};
