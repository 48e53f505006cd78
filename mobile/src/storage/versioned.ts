export const pack = (version: number, value: unknown): string => JSON.stringify({ version, value });

/** The stored value, or undefined when it is missing, damaged or in another version's format. */
export function unpack<T>(version: number, text: string | null | undefined): T | undefined {
  try {
    const stored = JSON.parse(text ?? '') as { version: unknown; value: T };
    return stored.version === version ? stored.value : undefined;
  } catch {
    return undefined;
  }
}
