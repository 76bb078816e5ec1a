import type { ReactElement } from "react";

import type { LabValue } from "@/lib/contracts/records";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Icon } from "@/lib/ui/Icon";
import { Row } from "@/lib/ui/Layout";
import { ListRow } from "@/lib/ui/ListRow";
import { Text } from "@/lib/ui/Text";
import { Touchable } from "@/lib/ui/Touchable";

import { formatLabValue } from "../records/formatLabValue";
import { describeEnteredValue } from "./describeLabReport";

type Props = { title: string; labValue: LabValue; onPress: () => void };

export function LabValueRow({ title, labValue, onPress }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Touchable onPress={() => onPress()}>
      <ListRow
        title={title}
        subtitle={describeEnteredValue(labValue, t)}
        trailing={
          <Row gap={8}>
            <Text>{formatLabValue(labValue)}</Text>
            <Icon name="chevron-forward" size={18} color="secondary" />
          </Row>
        }
      />
    </Touchable>
  );
}
