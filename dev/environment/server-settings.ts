/** What the dev server and the end-to-end tests use. The key is public: never deploy it. */
export const SERVER_SETTINGS = {
  SECRET_KEY: "tessera-development-key-not-for-production",
  ADMIN_CONTACT_EMAIL: "it@example.com",
};
