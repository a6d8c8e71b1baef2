import { relative, sep } from 'node:path';

const MAX_BYTECODE_BYTES = 7_500_000;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

export function assertBytecodeSize(artifactName: string, byteCount: number): void {
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${artifactName} is ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
}

function isDevelopmentPath(relativePath: string): boolean {
  const segments = relativePath.split(sep);
  return (
    !['..', 'node_modules'].includes(segments[0]) &&
    segments.some(segment => /^(dev|test|e2e)$|\.test\./.test(segment))
  );
}

/** Throws if any of sourcePaths is development or test code of this repository. */
export function assertProductionSources(artifactName: string, sourcePaths: string[]): void {
  const developmentPaths = sourcePaths.map(path => relative('.', path)).filter(isDevelopmentPath);
  if (developmentPaths.length > 0) {
    throw new Error(`${artifactName} contains development code: ${developmentPaths.join(', ')}`);
  }
}
