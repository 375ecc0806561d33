/** Runs in the page. Lists clipped, overlapping and undersized elements in the topmost sheet or screen. */
export function findLayoutFaults(): string[] {
  const TOLERANCE_PX = 1;
  const TOUCH_TARGET_PX = 44;
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const queryVisible = (selector) =>
    [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const getName = (element) => element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);

  function findScrollContainer(element) {
    const parent = element.parentElement;
    return !parent || /auto|scroll/.test(getComputedStyle(parent).overflowY)
      ? parent
      : findScrollContainer(parent);
  }

  function findPositionFaults(elements) {
    const items = elements.map((element) => ({
      element,
      box: element.getBoundingClientRect(),
      scrollContainer: findScrollContainer(element),
    }));
    return items.flatMap(({ element, box, scrollContainer }, index) => {
      const overlapped = items
        .slice(index + 1)
        .filter(
          (other) =>
            other.scrollContainer === scrollContainer &&
            !element.contains(other.element) &&
            Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > TOLERANCE_PX &&
            Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > TOLERANCE_PX,
        );
      const isOutside =
        box.left < -TOLERANCE_PX ||
        box.right > innerWidth + TOLERANCE_PX ||
        (!scrollContainer && (box.top < -TOLERANCE_PX || box.bottom > innerHeight + TOLERANCE_PX));
      return [
        ...(isOutside ? [`"${getName(element)}" overflows the viewport`] : []),
        ...overlapped.map((other) => `"${getName(element)}" overlaps "${getName(other.element)}"`),
      ];
    });
  }

  const texts = queryVisible('[dir=auto]:not(input)');
  const controls = queryVisible('button, input, [role=radio], [role=slider], [role=switch], [role=tab]');
  return [
    ...findPositionFaults(texts),
    ...findPositionFaults(controls),
    ...texts
      .filter((text) => text.scrollWidth > text.clientWidth + TOLERANCE_PX)
      .map((text) => `"${getName(text)}" is clipped`),
    ...controls
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < TOUCH_TARGET_PX)
      .map((control) => `"${getName(control)}" is under ${TOUCH_TARGET_PX} px`),
  ];
}
