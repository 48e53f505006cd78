import { videoWorld } from '../../../testing/expo-video';
import { playbackRig, progressAt, wait } from '../../../testing/expo-video-rig';

const LATER = '2026-06-01T00:00:00.000Z';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('saving', () => {
  it('saves every 10 s, and on a pause, a swipe and an exit', async () => {
    const rig = playbackRig();
    rig.open();
    await wait(25_000);
    rig.playback.setPaused(true);
    rig.playback.setPaused(false);
    await wait(2000);
    rig.playback.step(1);
    await wait(4000);
    rig.playback.close();

    const saves = rig
      .all('save')
      .map(({ number, positionSec }) => [number, Math.round(positionSec)]);
    expect(saves).toEqual([
      [1, 10],
      [1, 20],
      [1, 25],
      [1, 27],
      [2, 4],
    ]);
    expect(rig.all('save').at(-1).positionSec).toBeCloseTo(rig.playerOf(2).positionSec, 1);
  });

  it.each([1, 2])('keeps a checkpoint within 2 s of the picture at %s×', async (speed) => {
    const rig = playbackRig();
    rig.playback.setSpeed(speed);
    rig.open();
    for (let step = 0; step < 150; step++) {
      await wait(130);
      const kept = rig.written.findLast(({ positionSec }) => positionSec)?.positionSec ?? 0;
      expect(rig.playerOf(1).positionSec - kept).toBeLessThan(2);
    }
  });

  it('leaves a completed episode completed until 3 s of it are watched again', async () => {
    const rig = playbackRig([{ progress: progressAt(59) }, {}]);
    rig.open();
    await wait(2500);
    rig.playback.step(1);
    expect(rig.playerOf(1).starts[0].atSec).toBe(0);
    expect(rig.written.filter(({ number }) => number === 1)).toEqual([{ kind: 'view', number: 1 }]);

    rig.playback.step(-1);
    await wait(4000);
    rig.playback.close();
    expect(rig.all('save').at(-1)).toEqual({
      kind: 'save',
      number: 1,
      positionSec: expect.closeTo(4, 0),
    });
  });

  it('moves to another device’s newer position without ever writing the stale one', async () => {
    const rig = playbackRig([{ progress: progressAt(10) }]);
    rig.server.set(rig.episodes[0].id, { ...rig.episodes[0], progress: progressAt(40, LATER) });
    rig.playback.preload(rig.episodes[0]);
    await wait(2000);
    rig.open();
    await wait(3000);
    rig.playback.close();

    const positions = rig.written.flatMap(({ positionSec }) => positionSec ?? []);
    expect(Math.min(...positions)).toBeGreaterThan(40);
    expect(positions.at(-1)).toBeCloseTo(42.6, 0);
  });

  it('keeps its own position when the server’s is older', async () => {
    const rig = playbackRig([{ progress: progressAt(10, LATER) }]);
    rig.server.set(rig.episodes[0].id, { ...rig.episodes[0], progress: progressAt(40) });
    rig.open();
    await wait(1300);
    expect(rig.playerOf(1).positionSec).toBeCloseTo(11, 0);
  });

  it('starts a preview at 0, and counts and saves nothing', async () => {
    const rig = playbackRig([{ progress: progressAt(40) }, {}]);
    rig.open(1, true);
    await wait(65_000);
    rig.playback.close();
    expect(rig.playerOf(1).starts[0].atSec).toBe(0);
    expect(rig.playerOf(2).starts).toHaveLength(1);
    expect(rig.written).toEqual([]);
  });
});

describe('counting', () => {
  it('counts one play after 3 s really watched, and nothing for seeks or pauses', async () => {
    const rig = playbackRig();
    rig.open();
    await wait(1300);
    rig.playback.seek(30);
    await wait(1200);
    rig.playback.setPaused(true);
    await wait(10_000);
    expect(rig.all('play')).toEqual([]);

    rig.playback.setPaused(false);
    await wait(1500);
    expect(rig.all('play')).toHaveLength(1);
    await wait(10_000);
    expect(rig.all('play')).toHaveLength(1);
  });
});

describe('trouble', () => {
  it('pauses and saves when the system stops the player', async () => {
    const rig = playbackRig();
    rig.open();
    await wait(5300);
    rig.playerOf(1).pause();
    await wait(2000);
    expect(rig.state().paused).toBe(true);
    expect(rig.all('save')).toMatchObject([{ positionSec: expect.closeTo(5, 0) }]);
  });

  it('plays out its buffer offline, says so, and recovers at the same position', async () => {
    const rig = playbackRig();
    rig.open();
    await wait(1000);
    rig.setOnline(false);
    await wait(1000);
    rig.playback.seek(1);
    for (let tick = 0; tick < 30; tick++) {
      await wait(10);
      expect(rig.state().problem).toBeNull();
    }
    await wait(30_000);
    expect(rig.state()).toMatchObject({ problem: 'offline', waiting: false });

    const stoppedAt = rig.playerOf(1).positionSec;
    rig.setOnline(true);
    await wait(1000);
    expect(rig.state()).toMatchObject({ problem: null, paused: false });
    expect(rig.playerOf(1).starts.at(-1).atSec).toBeCloseTo(stoppedAt, 1);
    expect(rig.playerOf(1).playing).toBe(true);
  });

  it('goes on from a fresh URL when the old one has expired', async () => {
    const rig = playbackRig([{ progress: progressAt(20) }]);
    const [episode] = rig.episodes;
    const playbackUrl = `${episode.playbackUrl}?fresh`;
    videoWorld.refuses = (uri) => uri !== playbackUrl;
    rig.server.set(episode.id, { ...episode, playbackUrl });
    rig.open();
    await wait(2000);
    expect(rig.playerOf(1).starts).toEqual([{ uri: playbackUrl, atSec: 20 }]);
    expect(rig.state().problem).toBeNull();
  });

  it('gives up after three retries, and Retry starts over', async () => {
    videoWorld.refuses = () => true;
    const rig = playbackRig();
    rig.open();
    await wait(10_000);
    expect(rig.state().problem).toBe('failed');

    videoWorld.refuses = () => false;
    rig.playback.retry();
    await wait(1000);
    expect([rig.state().problem, rig.playerOf(1).playing]).toEqual([null, true]);
  });

  it('stops a deleted episode, though its start was preloaded', async () => {
    const rig = playbackRig();
    rig.playback.preload(rig.episodes[0]);
    await wait(2000);
    rig.server.set(rig.episodes[0].id, 'gone');
    rig.open();
    await wait(500);
    expect([rig.state().problem, rig.playerOf(1).playing]).toEqual(['gone', false]);
  });

  it('starts a replaced video from the top', async () => {
    const rig = playbackRig([{ progress: progressAt(40) }]);
    const playbackUrl = 'https://api.example.com/media/new/master.m3u8';
    const replaced = { ...rig.episodes[0], videoAssetId: 'new', playbackUrl, progress: null };
    rig.server.set(replaced.id, replaced);
    rig.open();
    await wait(2000);
    const starts = videoWorld.players.flatMap((player) => player.starts);
    expect(starts).toEqual([{ uri: playbackUrl, atSec: 0 }]);
  });
});
