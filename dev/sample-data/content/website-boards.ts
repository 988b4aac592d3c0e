import type { SampleBoard } from "./types";

export const WEBSITE_BOARDS: SampleBoard[] = [
  {
    projectKey: "WEB",
    name: "Storefront",
    defaultReporter: "priya",
    issuesByColumn: {
      "To do": [
        [118, "Rotate the signing keys for staging", "Task", "high", "maya", "security"],
        [120, "Basket badge doesn't update in a second tab", "Bug", "medium", "jonas", "frontend"],
        [117, "Compare up to three products", "Story", "medium", "aiko", "design"],
        [115, "Size guide traps keyboard focus", "Bug", "high", "jonas", "accessibility"],
        [112, "Return 410 for discontinued products", "Task", "low", "maya", "backend"],
        [111, "Remember the last delivery country", "Story", "lowest", null, "frontend"],
      ],
      "In progress": [
        [116, "Redesign the order confirmation page", "Story", "medium", "aiko", "design"],
        [109, "Suggest products while typing a search", "Story", "medium", "maya", "performance"],
        [108, "Serve product photos as AVIF", "Task", "medium", "jonas", "performance"],
      ],
      "In review": [
        [113, "Add a content security policy", "Task", "high", "lena", "security"],
        [107, "Track checkout steps without cookies", "Story", "medium", "priya", "analytics"],
      ],
      Done: [
        [105, "Postcode lookup fails for flats", "Bug", "high", "jonas", "frontend"],
        [103, "Paginate the reviews endpoint", "Task", "medium", "maya", "backend"],
        [102, "Raise the contrast of sale prices", "Task", "medium", "aiko", "accessibility"],
        [100, "Guest checkout", "Story", "highest", "jonas", "frontend"],
        [99, "Sitemap lists draft products", "Bug", "low", "maya", "backend"],
        [97, "Lazy-load the recommendations row", "Task", "low", "jonas", "performance"],
        [95, "Expire sessions after a password change", "Task", "high", "maya", "security"],
        [94, "Filters reset on the back button", "Bug", "medium", "jonas", "frontend"],
        [92, "Show delivery dates on product pages", "Story", "high", "priya", "frontend"],
        [90, "Preload the heading font", "Task", "lowest", "tomas", "performance"],
        [88, "Search ignores accents in brand names", "Bug", "medium", "maya", "backend"],
        [86, "New empty basket illustration", "Task", "low", "aiko", "design"],
        [84, "Announce form errors to screen readers", "Story", "high", "jonas", "accessibility"],
        [82, "Redirect the old category addresses", "Task", "medium", "maya", "backend"],
      ],
    },
  },
  {
    projectKey: "WEB",
    name: "Marketing",
    defaultReporter: "lena",
    issuesByColumn: {
      "To do": [
        [119, "Publish the spring collection page", "Story", "high", "aiko", "content"],
        [114, "Newsletter form accepts an empty address", "Bug", "medium", "jonas", "frontend"],
        [110, "Translate the returns policy into German", "Task", "low", "lena", "content"],
      ],
      "In progress": [
        [106, "Write three customer stories", "Story", "medium", "priya", "content"],
        [104, "Test two headlines on the home page", "Task", "medium", "priya", "analytics"],
      ],
      "In review": [[101, "Refresh the press kit", "Task", "low", "aiko", "design"]],
      Done: [
        [98, "Gift guide landing page", "Story", "high", "aiko", "content"],
        [96, "Campaign links lose their parameters", "Bug", "high", "maya", "analytics"],
        [93, "Add captions to the brand film", "Task", "medium", "lena", "accessibility"],
        [91, "Share previews crop the logo", "Bug", "low", "aiko", "design"],
        [89, "List open roles on the careers page", "Story", "medium", "priya", "content"],
        [87, "Weekly traffic report", "Task", "low", "priya", "analytics"],
        [85, "Update the privacy notice", "Task", "high", "lena", "content"],
        [83, "Blog feed has the wrong time zone", "Bug", "lowest", "dev", "backend"],
        [81, "Move the blog to the main domain", "Task", "medium", "tomas", "content"],
      ],
    },
  },
];
