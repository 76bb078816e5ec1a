import { useRef, type ReactElement } from "react";
import { Modal, useWindowDimensions, View } from "react-native";

import { Button } from "@/lib/ui/Button";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { createStyles } from "@/lib/ui/theme/ThemeContext";

import { useObservable } from "../createObservable";
import { openedReport } from "./createPreviewFileSharing";

/** A Letter page and the space around it, in CSS pixels. */
const MIN_FRAME_WIDTH = 860;

/** Stands in for a PDF viewer. The browser's print dialog turns the report into a real PDF. */
export function PrintOverlay(): ReactElement | null {
  const styles = useStyles();
  const report = useObservable(openedReport);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const scale = Math.min(useWindowDimensions().width / MIN_FRAME_WIDTH, 1);
  if (!report) return null;

  const closeReport = (): void => openedReport.setValue(null);
  return (
    <Modal onRequestClose={closeReport}>
      <Row gap={8} style={styles.toolbar}>
        <IconButton icon="close" label="Close the PDF" onPress={closeReport} />
        <Text variant="caption" style={styles.fileName}>
          {report.fileName}
        </Text>
        <Button label="Print" onPress={() => frameRef.current?.contentWindow?.print()} />
      </Row>
      <View style={styles.viewport}>
        <iframe
          ref={frameRef}
          title="Report"
          srcDoc={report.html}
          sandbox="allow-same-origin allow-modals"
          style={{
            position: "absolute",
            border: 0,
            width: `${100 / scale}%`,
            height: `${100 / scale}%`,
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
          }}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { padding: 8, backgroundColor: colors.surface },
  fileName: { flex: 1 },
  viewport: { flex: 1, overflow: "hidden", backgroundColor: colors.control },
}));
