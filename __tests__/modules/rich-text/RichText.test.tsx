import { screen } from "@testing-library/react-native";
import { Image, Linking } from "react-native";

import { lightColors } from "@/styles/colors";
import { fonts } from "@/styles/typography";

import { createAttachment } from "../../support/factories";
import { createFileAttachment, getImageSources, openIssueWith } from "../../support/media";
import { pressByRole } from "../../support/userActions";

const showHtml = (descriptionHtml, attachments = []) =>
  openIssueWith({ descriptionHtml, attachments });

it.each([
  ["<strong>word</strong>", { fontFamily: fonts.bold }],
  ["<em>word</em>", { fontFamily: fonts.italic }],
  ["<strong><em>word</em></strong>", { fontFamily: fonts.boldItalic }],
  ["<s>word</s>", { textDecorationLine: "line-through" }],
  ['<span data-mention-id="user-dev">word</span>', { backgroundColor: lightColors.primarySoft }],
])("styles %s", async (html, expectedStyle) => {
  await showHtml(`<p>A ${html}</p>`);

  expect(screen.getByText("word")).toHaveStyle(expectedStyle);
});

it("shows escaped markup as it was typed", async () => {
  await showHtml("<p>&lt;b&gt;x&lt;/b&gt; &amp; &lt;script&gt;</p>");

  expect(screen.getByText("<b>x</b> & <script>")).toBeOnTheScreen();
});

it.each([
  ["https://example.com/a", [["https://example.com/a"]]],
  ["HTTP://example.com/A", [["http://example.com/A"]]],
  ["mailto:it@example.com", [["mailto:it@example.com"]]],
  ["/attachments/plan", [["https://tessera.test/attachments/plan/content?variant=original"]]],
  ["javascript:alert(1)", []],
  ["tel:5550100", []],
  ["tessera://issues/OPS-1", []],
])("passes the link %s to the system as %j", async (href, expectedCalls) => {
  await showHtml(`<p><a href="${href}">target</a></p>`, [createFileAttachment("plan")]);

  await pressByRole("link", "target");

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual(expectedCalls);
});

it("says when a linked file has been removed", async () => {
  await showHtml('<p><a href="/attachments/plan">plan.pdf</a></p>');

  await pressByRole("link", "plan.pdf");

  expect(screen.getByText("That file has been removed.")).toBeOnTheScreen();
});

it("shows an inline image as well as its tile", async () => {
  await showHtml('<p><img src="/attachments/chart" /></p>', [createAttachment("chart")]);

  expect(screen.getAllByRole("button", { name: "View chart.png" })).toHaveLength(2);
});

it("loads no image from another host", async () => {
  await showHtml('<img src="https://example.com/attachments/pixel" />');

  expect([...getImageSources(), ...screen.UNSAFE_queryAllByType(Image)]).toEqual([]);
});
