// Import this file first: React reads the DevTools hook when its renderer loads.

const PERFORMED_WORK_FLAG = 1;

let renderCounts = null;

function visitFiber(fiber) {
  const name =
    fiber.type?.displayName ?? fiber.type?.name ?? fiber.type?.render?.name;
  if (name && fiber.flags & PERFORMED_WORK_FLAG) {
    renderCounts[name] = (renderCounts[name] ?? 0) + 1;
  }
  // A subtree that React skipped keeps the flags of its last render.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      visitFiber(child);
    }
  }
}

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_rendererId, root) =>
    renderCounts && visitFiber(root.current),
};

/** Resolves to the number of renders of each component, by name, during `runAction`. */
export async function countRenders(runAction) {
  const counts = {};
  renderCounts = counts;
  await runAction();
  renderCounts = null;
  return counts;
}
