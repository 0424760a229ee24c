// Browsers already have everything that Hermes lacks.
export {};
