/** A browser wakes no closed page without a push service. */
export function startBackgroundChecks(): void {}
