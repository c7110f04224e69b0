export function getElement<Type extends HTMLElement>(id: string): Type {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element as Type;
}

/** A string child becomes a text node, so it is never parsed as markup. */
export function createElement(
  className: string,
  children: (Node | string | false)[] = [],
): HTMLElement {
  const element = document.createElement('div');
  element.className = className;
  element.append(...children.filter(child => child !== false));
  return element;
}

export function replaceChildren(parent: Element, children: Node[]): void {
  parent.textContent = '';
  parent.append(...children);
}

/** Draws `pathData` on a 24 × 24 grid, from a copy of the badge's icon. */
export function createIcon(pathData: string): Element {
  const icon = getElement('badge-icon').cloneNode(true) as Element;
  icon.removeAttribute('id');
  icon.firstElementChild?.setAttribute('d', pathData);
  return icon;
}
