export class NewerFormatError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Format version ${version} is newer than the supported version ${supportedVersion}`);
  }
}

export function assertStoredData(condition: unknown, description: string): asserts condition {
  if (!condition) throw new Error(`Corrupt stored data: ${description}`);
}
