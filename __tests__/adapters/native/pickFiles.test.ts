import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { PERMISSIONS, request } from "react-native-permissions";

import { pickFiles } from "@/adapters/native/pickFiles";

const isIos = Platform.OS === "ios";
const UUID = "3f2c1a9e-7b4d-4e0a-9c55-0d1e2f3a4b5c";
const PHOTO = { uri: "file:///a.jpg", fileName: "a.jpg", type: "image/jpg", fileSize: 10 };

beforeEach(() => {
  jest.mocked(request).mockResolvedValue("granted");
  jest.mocked(launchCamera).mockResolvedValue({ assets: [PHOTO] });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [PHOTO] });
});

it("asks for the camera permission on iOS only", async () => {
  await pickFiles("photoCamera");

  expect(jest.mocked(request).mock.calls).toEqual(isIos ? [[PERMISSIONS.IOS.CAMERA]] : []);
});

it("reports a denial of the camera, which the iOS picker does not report itself", async () => {
  if (isIos) jest.mocked(request).mockResolvedValue("blocked");
  else jest.mocked(launchCamera).mockResolvedValue({ errorCode: "permission" });

  expect(await pickFiles("photoCamera")).toEqual({ status: "denied" });
});

it("opens the photo library without asking for a permission", async () => {
  await pickFiles("mediaLibrary");

  expect(request).not.toHaveBeenCalled();
});

it("has HEIC photos converted", async () => {
  await pickFiles("mediaLibrary");

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 0.8, assetRepresentationMode: "compatible" }),
  );
});

it("limits a recording, which would be lost if it exceeded the attachment size", async () => {
  await pickFiles("videoCamera");

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining(
      isIos ? { videoQuality: "medium", durationLimit: 180 } : { durationLimit: 10 },
    ),
  );
});

it.each([
  [`rn_image_picker_lib_temp_${UUID}.jpg`, "image/jpeg", /^Photo \d{4}-\d\d-\d\d\.jpg$/],
  [`7215__${UUID.toUpperCase()}.MOV`, "video/quicktime", /^Video \d{4}-\d\d-\d\d\.MOV$/],
  ["IMG_0001.jpg", "image/jpeg", /^IMG_0001\.jpg$/],
])("gives the picked %s a readable name", async (fileName, type, expectedName) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ ...PHOTO, fileName, type }] });

  const { files } = await pickFiles("mediaLibrary");

  expect(files[0].name).toMatch(expectedName);
});

it("gives a file part without a MIME type a generic one", async () => {
  const file = { uri: "file:///1", name: "IMG_0001.HEIC" };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [file] });

  const { files } = await pickFiles("files");

  expect(files[0].formPart).toEqual({ ...file, type: "application/octet-stream" });
});

it("returns no files when the picker is cancelled", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await pickFiles("photoLibrary")).toEqual({ status: "picked", files: [] });
});

it.each(["others", "camera_unavailable"])(
  "reports the error %s as a failure",
  async (errorCode) => {
    jest.mocked(launchCamera).mockResolvedValue({ errorCode });

    expect(await pickFiles("videoCamera")).toEqual({ status: "failed" });
  },
);

it("reports a picker that rejects as a failure", async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error("No activity handles the intent"));

  expect(await pickFiles("files")).toEqual({ status: "failed" });
});
