import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

import type { CameraViewProps } from "@/lib/ports/MediaPicker";

import { createDevSetting } from "../createObservable";

export const CAMERA_STATES = ["working", "denied", "broken"] as const;
export const cameraState = createDevSetting<(typeof CAMERA_STATES)[number]>("camera", "working");

const SHEET_LINES = [
  "SAMPLE LABORATORY REPORT",
  "",
  "Test            Result   Unit",
  "-------------------------------",
  "CRP             1.4      mg/dL",
  "Hemoglobin      12.4     g/dL",
  "Ferritin        38       ng/mL",
  "Albumin         4.1      g/dL",
  "Calprotectin    142      µg/g",
];

/** Draws a sheet of results on a desk, and returns it as a data URI. */
function drawLabSheet(): string {
  const canvas = Object.assign(document.createElement("canvas"), { width: 1200, height: 1600 });
  const context = canvas.getContext("2d");
  if (!context) throw new Error("Canvas has no context: contextId=2d");
  context.fillStyle = "rosybrown";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.rotate(0.02);
  context.fillStyle = "ivory";
  context.fillRect(110, 70, 1010, 1420);
  context.fillStyle = "black";
  context.font = "44px monospace";
  SHEET_LINES.forEach((line, index) => context.fillText(line, 200, 380 + index * 90));
  return canvas.toDataURL("image/jpeg");
}

export function PreviewCameraView({ ref, onReady, onError }: CameraViewProps): ReactElement {
  const [uri] = useState(drawLabSheet);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri, name: "photo.jpg", mimeType: "image/jpeg", byteCount: null }),
  }));
  const reportStart = useEffectEvent(() =>
    cameraState.getValue() === "broken" ? onError() : onReady(),
  );
  useEffect(() => reportStart(), []);
  return <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
}
