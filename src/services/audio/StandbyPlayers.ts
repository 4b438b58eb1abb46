import type { AudioPlayer } from 'expo-audio';

import { loadPlayer, releasePlayer } from './nativePlayer';

/** Holds loaded, paused players by URL, so that switching to one needs no loading. */
export class StandbyPlayers {
  private urls: string[] = [];
  private readonly players = new Map<string, AudioPlayer>();

  constructor(private readonly getLocalUri: (url: string) => Promise<string>) {}

  /** Releases every other player, then loads `urls` one at a time until the next call. */
  async setUrls(urls: string[]): Promise<void> {
    this.urls = urls;
    for (const [url, player] of this.players) {
      if (urls.includes(url)) continue;
      this.players.delete(url);
      releasePlayer(player);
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
    const player = this.players.get(url);
    this.players.delete(url);
    return player;
  }

  /** Keeps `player` if `url` should be on standby, and releases it otherwise. */
  returnPlayer(url: string, player: AudioPlayer): void {
    if (!this.urls.includes(url) || this.players.has(url)) return releasePlayer(player);
    player.pause();
    this.players.set(url, player);
  }
}
