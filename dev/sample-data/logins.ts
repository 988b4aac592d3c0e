const PASSWORD = "tessera-demo";

function createLogin<Name extends string>(username: Name, displayName: string) {
  return { username, displayName, email: `${username}@example.com`, password: PASSWORD };
}

export const DEMO_LOGINS = {
  /** The main account: has issues, notifications and time entries. */
  maya: createLogin("maya", "Maya Okafor"),
  dev: createLogin("dev", "Dev Kapoor"),
  priya: createLogin("priya", "Priya Shah"),
  lena: createLogin("lena", "Lena Fischer"),
  jonas: createLogin("jonas", "Jonas Prim"),
  aiko: createLogin("aiko", "Aiko Tanaka"),
  /** Has two-step verification enabled. */
  tomas: {
    ...createLogin("tomas", "Tomás Rivera"),
    totpSecret: "KRSXG43FOJQSA43BNVYGYZJANNSXSIJB",
    recoveryCodes: ["k7mq-2x9f-d4ra", "b3tw-8n5h-c6ye", "r4zp-7e2v-j9sk", "g8ys-3u6k-a5pn"],
  },
  /** A project member with no assigned issues, notifications or time entries. */
  sam: createLogin("sam", "Sam Whitfield"),
  /** A member of no project. */
  noor: createLogin("noor", "Noor Haddad"),
};

export type Username = keyof typeof DEMO_LOGINS;
