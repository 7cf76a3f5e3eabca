/** Lets pending renders and touches run. Awaiting a resolved promise would not. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));
