import type { SampleBoard } from "./types";

export const CUSTOMER_APP_BOARDS: SampleBoard[] = [
{
projectKey: "APP", name: "Roadmap", issuesByColumn: {
"To do": [
[7, "Let customers download past invoices", "Story", "medium", "maya", "billing"],
[35, "Back gesture closes the whole checkout", "Bug", "high", "tomas", "android"],
[34, "Reorder from the order history", "Story", "medium", "priya", "design"],
[33, "Return delivery slots in local time", "Task", "low", "maya", "backend"],
[32, "Add a home screen widget for deliveries", "Story", "lowest", null, "ios"],
[29, "Prices are clipped at the largest text size", "Bug", "medium", "aiko", "accessibility"],
[26, "Let customers delete their account", "Story", "high", "lena", "security"],
],
"In progress": [
[31, "Checkout button hidden by the keyboard", "Bug", "low", "maya", "ios"],
[30, "Follow the courier on a map", "Story", "high", "jonas", "design"],
[28, "Cut the cold start to under two seconds", "Task", "medium", "tomas", "performance"],
[27, "Draw the delivery progress states", "Sub-task", "medium", "aiko", "design"],
],
"In review": [
[25, "Scan a barcode to find a product", "Story", "medium", "dev", "android"],
[24, "Save a card for next time", "Story", "high", "priya", "billing"],
],
"Done": [
[23, "Stream the courier's position", "Sub-task", "high", "dev", "backend"],
[22, "Crash when a wish list is empty", "Bug", "highest", "jonas", "ios"],
[21, "Sign in with a passkey", "Story", "high", "lena", "security"],
[20, "Send a push when the parcel ships", "Story", "medium", "maya", "backend"],
[19, "Dark theme", "Story", "medium", "aiko", "design"],
[18, "Product photos flicker while scrolling", "Bug", "medium", "tomas", "android"],
[17, "Label the quantity stepper", "Task", "medium", "aiko", "accessibility"],
[16, "Basket total ignores gift cards", "Bug", "high", "maya", "billing"],
[15, "Open product links in the app", "Story", "medium", "jonas", "ios"],
[14, "Shrink the download by 8 MB", "Task", "low", "tomas", "performance"],
[13, "Pay with the phone's wallet", "Story", "high", "priya", "billing"],
[12, "Keep tokens in the keychain", "Task", "highest", "maya", "security"],
[11, "Pull to refresh spins forever offline", "Bug", "low", "jonas", "ios"],
[10, "Ask for a rating after a delivery", "Story", "lowest", "priya", "design"],
[9, "Adaptive launcher icon", "Task", "low", "aiko", "android"],
[8, "Version the catalogue endpoint", "Task", "medium", "maya", "backend"],
[6, "Address form loses its text on rotation", "Bug", "medium", "tomas", "android"],
[5, "Sync the basket across devices", "Story", "high", "dev", "backend"],
[4, "Three-step welcome tour", "Story", "low", "aiko", "design"],
[3, "Report crashes with readable stack traces", "Task", "medium", "tomas", "performance"],
[2, "Publish test builds on every merge", "Task", "medium", "jonas", "ios"],
[1, "Choose the colours and type scale", "Task", "medium", "aiko", "design"],
],
}},
];
