import type { AudioPlayer } from 'expo-audio';

import { loadPlayer, releasePlayer } from './nativePlayer';

type StandbyEntry = { player: AudioPlayer; subscription: { remove(): void } };

/** Holds loaded, paused players by URL, so that switching to one needs no loading. */
export class StandbyPlayers {
  private urls: string[] = [];
  private readonly players = new Map<string, StandbyEntry>();

  constructor(private readonly getLocalUri: (url: string) => Promise<string>) {}

  /** Releases every other player, then loads `urls` one at a time until the next call. */
  async setUrls(urls: string[]): Promise<void> {
    this.urls = urls;
    for (const url of this.players.keys()) {
      const player = urls.includes(url) ? undefined : this.takePlayer(url);
      if (player) releasePlayer(player);
    }
    for (const url of urls) {
      if (this.urls !== urls) return;
      if (this.players.has(url)) continue;
      try {
        this.returnPlayer(url, await loadPlayer(await this.getLocalUri(url)));
      } catch {
        // Playback reports the failure if this URL is requested.
      }
    }
  }

  takePlayer(url: string): AudioPlayer | undefined {
    const entry = this.players.get(url);
    this.players.delete(url);
    entry?.subscription.remove();
    return entry?.player;
  }

  /** Keeps `player` if `url` should be on standby, and releases it otherwise. */
  returnPlayer(url: string, player: AudioPlayer): void {
    if (!this.urls.includes(url) || this.players.has(url)) return releasePlayer(player);
    player.pause();
    // On return to the foreground, expo-audio resumes any player that the system once paused.
    const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
      if (playing) player.pause();
    });
    this.players.set(url, { player, subscription });
  }
}
