// A broken rule. Its message is written for the user, and `field` says where
// a form should show it.
export class RuleError extends Error {
  constructor(code, message, field) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
    this.field = field;
  }
}
