import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import type { CameraHandle } from "@/lib/ports/MediaPicker";

import { ExpoCameraView } from "../ExpoCameraView";

jest.mock("expo-camera", () => ({
  CameraView: class extends jest.requireActual("react").Component {
    takePictureAsync = async () => ({ uri: "file:///app/cache/Camera/1.jpg" });
    render = () => null;
  },
}));

function renderCamera() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<ExpoCameraView {...props} isTorchOn={false} />);
  return props;
}

test("takePhoto returns the captured JPEG", async () => {
  const { ref } = renderCamera();

  expect(await ref.current?.takePhoto()).toMatchObject({
    uri: "file:///app/cache/Camera/1.jpg",
    mimeType: "image/jpeg",
  });
});

test("a camera that cannot start calls onError", () => {
  const { onError } = renderCamera();
  fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "Camera is in use" });

  expect(onError).toHaveBeenCalledTimes(1);
});
