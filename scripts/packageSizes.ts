import {SourceMap, type SourceMapPayload} from 'node:module';

function getPackageName(sourcePath: string | undefined): string {
  if (sourcePath === undefined) {
    return '(JSON and other unmapped code)';
  }
  return (
    /.*node_modules[\\/]((?:@[^\\/]+[\\/])?[^\\/]+)/.exec(sourcePath)?.[1] ??
    '(app)'
  );
}

/**
 * Returns [package name, byte count] pairs, largest first. Metro never puts two
 * modules on one line, so each line belongs to the source of its middle column.
 */
export function getPackageSizes(
  bundle: string,
  sourceMapPayload: SourceMapPayload,
): [string, number][] {
  const sourceMap = new SourceMap(sourceMapPayload);
  const byteCounts = new Map<string, number>();
  bundle.split('\n').forEach((line, lineIndex) => {
    const entry = sourceMap.findEntry(lineIndex, Math.floor(line.length / 2));
    const name = getPackageName(
      'originalSource' in entry ? entry.originalSource : undefined,
    );
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + Buffer.byteLength(line));
  });
  return [...byteCounts].sort((left, right) => right[1] - left[1]);
}
