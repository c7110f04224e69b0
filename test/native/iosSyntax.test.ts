import type {SgNode} from '@ast-grep/napi';
import {listIosFiles, readIosText} from './iosFiles';
import {parseSwift} from './parsers';

const SWIFT_PATHS = ['Linelight', 'LinelightWatch'].flatMap(directory =>
  listIosFiles(directory, /\.swift$/),
);

/** The parser recovers with an ERROR node, or by inserting an empty token. */
function findErrorLines(node: SgNode): number[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node.range().start.line + 1]
    : node.children().flatMap(findErrorLines);
}

test.each(SWIFT_PATHS)('%s has valid Swift syntax', filePath => {
  expect(findErrorLines(parseSwift(readIosText(filePath)))).toEqual([]);
});

test.each(['let = = 1', 'struct Clock { let seconds: Int', 'run(1, 2'])(
  'the syntax check rejects %j',
  source => {
    expect(findErrorLines(parseSwift(source))).not.toEqual([]);
  },
);
