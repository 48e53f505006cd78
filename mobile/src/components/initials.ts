import { artworkGrounds } from '@/theme';

export const initialsOf = (name: string): string =>
  (name.match(/\S+/g) ?? [])
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();

export function groundFor(name: string) {
  const total = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return artworkGrounds[total % artworkGrounds.length];
}
