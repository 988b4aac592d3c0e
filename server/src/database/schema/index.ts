export * from "./accounts.js";
export * from "./activity.js";
export * from "./comments.js";
export * from "./infrastructure.js";
export * from "./issues.js";
export * from "./projects.js";
