/** Runs in the page. Describes each visible control that is hard to use. */
export function findControlFaults(): string[] {
  const MIN_TARGET_SIZE = 44;
  const controls = document.querySelectorAll<HTMLElement>(
    'button, input, [role=button], [role=radio], [role=switch]',
  );
  return [...controls]
    .filter(
      control =>
        control.checkVisibility() &&
        !control.closest('.watch, .camera-targets, [aria-hidden=true]'),
    )
    .flatMap(control => {
      const {left, right, width, height} = control.getBoundingClientRect();
      const label = document.querySelector(`label[for="${control.id}"]`);
      const name = control.ariaLabel ?? (label ?? control).textContent;
      return [
        !name && `a ${control.tagName} has no accessible name`,
        Math.round(Math.min(width, height)) < MIN_TARGET_SIZE &&
          `"${name}" measures ${Math.round(width)}x${Math.round(height)}`,
        (left < -1 || right > window.innerWidth + 1) &&
          `"${name}" extends past the window`,
      ].filter(fault => fault !== false);
    });
}
