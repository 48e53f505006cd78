import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Copies of the app's own bundled assets, such as the icon font.
const BUNDLED_ASSET = /^ExponentAsset-/;

/**
 * Empties the cache directory, as the system may at any time. It holds picked and resized
 * files, cached images and video, and the HTTP cache.
 */
export async function clearCachedFiles(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  const entries = Paths.cache.list().filter(({ name }) => !BUNDLED_ASSET.test(name));
  // The system keeps some entries to itself; one that resists must not shield the rest.
  await Promise.allSettled(entries.map(async (entry) => entry.delete()));
}
