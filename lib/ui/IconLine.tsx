import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import type { ForegroundColor } from "./theme/foregroundColor";

type Props = { icon: IconName; iconColor?: ForegroundColor; text: string };

/** One item of a short list, with an icon in place of a bullet. */
export function IconLine({ icon, iconColor = "secondary", text }: Props): ReactElement {
  return (
    <Row gap={10} align="flex-start">
      <Icon name={icon} color={iconColor} />
      <Text style={{ flex: 1 }}>{text}</Text>
    </Row>
  );
}
