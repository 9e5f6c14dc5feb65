/** For `onRoute`, where a route has no hook of a kind, one or a list. Other routes then pay nothing for `hook`. */
export function appendHook<Hook>(routeHooks: Hook | Hook[] | undefined, hook: NoInfer<Hook>): Hook[] {
  const hooks: Hook[] = [];
  return hooks.concat(routeHooks ?? [], hook);
}
