/** An error whose message is written for the collector, and is shown as it is. */
export class Refusal extends Error {}
