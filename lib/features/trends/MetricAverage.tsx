import type { ReactElement } from "react";

import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";

import type { TrendMetric } from "./TrendMetric";

type Props = { metric: TrendMetric; variant: "metric" | "value" };

/** The mean as a large number, with its unit in small text. */
export function MetricAverage({ metric, variant }: Props): ReactElement {
  const { series, unit } = metric;
  return (
    <Row gap={4} align="baseline" isWrapping>
      <Text variant={variant}>{metric.formatNumber(series.mean)}</Text>
      {series.mean !== null && unit !== "" && (
        <Text variant={variant === "metric" ? "body" : "caption"} color="secondary">
          {unit}
        </Text>
      )}
    </Row>
  );
}
