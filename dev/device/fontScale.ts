/**
 * Simulates the system text size, which react-native-web ignores along with
 * the `allowFontScaling` and `maxFontSizeMultiplier` props.
 */
import {Dimensions, type TextProps} from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const SIZE_ATTRIBUTE = 'data-scaled-font';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  alternate: Fiber | null;
}

/** The props never reach the DOM, so they are read from React's fiber tree. */
function findTextProp<Name extends keyof TextProps>(
  element: Element,
  name: Name,
): TextProps[Name] {
  const findField = (prefix: string) =>
    Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
  let fiber: Fiber | null | undefined = findField('__reactFiber');
  // The element refers to one of two fibers, which may hold the previous props.
  if (fiber?.alternate && fiber.memoizedProps !== findField('__reactProps')) {
    fiber = fiber.alternate;
  }
  while (fiber && fiber.memoizedProps?.[name] === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.[name];
}

function getScaledDeclarations(element: Element, fontScale: number): string {
  const scale =
    findTextProp(element, 'allowFontScaling') === false
      ? 1
      : Math.min(
          fontScale,
          findTextProp(element, 'maxFontSizeMultiplier') || Infinity,
        );
  const style = getComputedStyle(element);
  return ['font-size', 'line-height']
    .filter(name => style.getPropertyValue(name).endsWith('px'))
    .map(name => {
      const sizePx = parseFloat(style.getPropertyValue(name)) * scale;
      return `${name}:${sizePx}px!important;`;
    })
    .join('');
}

/** Uses a style sheet because React owns each element's inline style. */
function scaleAllText(sheet: CSSStyleSheet, fontScale: number): void {
  sheet.replaceSync('');
  const rules = [...document.querySelectorAll(TEXT_SELECTOR)].map(
    (element, index) => {
      element.setAttribute(SIZE_ATTRIBUTE, String(index));
      const declarations = getScaledDeclarations(element, fontScale);
      return `[${SIZE_ATTRIBUTE}="${index}"]{${declarations}}`;
    },
  );
  sheet.replaceSync(rules.join(''));
}

export function simulateFontScale(fontScale: number): void {
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), {fontScale});
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets.push(sheet);
  new MutationObserver(() => scaleAllText(sheet, fontScale)).observe(
    document.body,
    {subtree: true, childList: true, attributeFilter: ['class', 'style']},
  );
}
