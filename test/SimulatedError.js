/** A failure that a test injects. The console guard lets the app log it. */
export class SimulatedError extends Error {}
