/** A rule said no. The `code` names the rule, and any details fill in its message. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.details = details;
  }
}
