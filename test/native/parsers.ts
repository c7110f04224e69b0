import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

// Only one registration holds in a process, and a Jest worker runs many suites.
registerDynamicLanguage({kotlin, swift});

export function parseKotlin(source: string): SgNode {
  return parse('kotlin', source).root();
}

export function parseSwift(source: string): SgNode {
  return parse('swift', source).root();
}
