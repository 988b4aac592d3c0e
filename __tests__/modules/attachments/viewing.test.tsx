import { fireEvent, screen } from "@testing-library/react-native";
import { Linking, VirtualizedList } from "react-native";

import { toAbsoluteUrl } from "@/modules/attachments/attachmentUrls";
import { formatFileSize } from "@/modules/attachments/files";

import { createAttachment } from "../../support/factories";
import { editRemotely } from "../../support/issueScreens";
import { createFileAttachment, EXPIRED, getImageSources, openIssueWith } from "../../support/media";
import { advanceTime, restartApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const getFreshUrl = (id) => `https://tessera.test/attachments/${id}/content?fresh`;
const createVideo = (fields = {}) =>
  createFileAttachment("clip", { kind: "video", fileName: "clip.MOV", ...fields });
const getPlayers = () => screen.UNSAFE_queryAllByType("VideoView").map((view) => view.props.player);

it("replaces an expired thumbnail URL and keeps the cache key", async () => {
  await openIssueWith({ attachments: [createAttachment("chart", EXPIRED)] });
  await advanceTime(0);

  expect(getImageSources()).toMatchObject([
    { uri: getFreshUrl("chart"), cacheKey: "chart.thumbnail" },
  ]);
});

it("replaces a URL that fails although the device's clock says it is valid", async () => {
  await openIssueWith({ attachments: [createAttachment("chart")] });

  fireEvent(screen.getByTestId("attachment-image", { includeHiddenElements: true }), "error", {
    nativeEvent: { error: "404" },
  });
  await advanceTime(100);

  expect(getImageSources()).toMatchObject([{ uri: getFreshUrl("chart") }]);
});

it("looks an expired image up in the disk cache after a restart offline", async () => {
  const device = await openIssueWith({ attachments: [createAttachment("chart", EXPIRED)] });
  device.server.isOffline = true;
  await restartApp(device);

  await pressButton(/^OPS-1, /);

  expect(getImageSources()).toMatchObject([{ cacheKey: "chart.thumbnail" }]);
});

it("opens the viewer at the tapped image, and counts only images", async () => {
  await openIssueWith({
    attachments: [createAttachment("first"), createVideo(), createAttachment("second")],
  });

  await pressButton("View second.png");

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

it("does not render the open image again when the issue changes, which would reset its zoom", async () => {
  const device = await openIssueWith({ attachments: [createAttachment("chart")] });
  await pressButton("View chart.png");
  const getPageList = () => screen.UNSAFE_getByType(VirtualizedList);
  const { renderItem } = getPageList().props;

  await editRemotely(device, device.issue.id, { title: "Renamed" });

  expect(getPageList().props.renderItem).toBe(renderItem);
});

it("plays a video from a fresh URL", async () => {
  await openIssueWith({ attachments: [createVideo(EXPIRED)] });

  await pressButton("Play clip.MOV");

  const [player] = getPlayers();
  expect(player.source).toBe(getFreshUrl("clip"));
  expect(player.play).toHaveBeenCalled();
});

it("unmounts the player when the video is closed", async () => {
  await openIssueWith({ attachments: [createVideo()] });
  await pressButton("Play clip.MOV");
  expect(getPlayers()).toHaveLength(1);

  await pressButton("Close");

  expect(getPlayers()).toEqual([]);
});

it("hands a file to the system with a fresh URL", async () => {
  await openIssueWith({ attachments: [createFileAttachment("plan", EXPIRED)] });

  await pressButton(/^Open plan\.pdf/);

  expect(Linking.openURL).toHaveBeenCalledWith(getFreshUrl("plan"));
});

it("keeps the server's sub-path in an attachment's URL", () => {
  expect(toAbsoluteUrl("https://example.com/tracker/", "/attachments/1/content")).toBe(
    "https://example.com/tracker/attachments/1/content",
  );
});

it.each([
  [512, "512 B"],
  [188_416, "184 KB"],
  [1_048_000, "1 MB"],
  [2_500_000, "2.4 MB"],
])("formats %d bytes as %s", (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
