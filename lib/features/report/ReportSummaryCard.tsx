import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { ReportRequest } from "@/lib/domain/report/ReportSource";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { formatDateRange } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Card } from "@/lib/ui/Card";
import { LineChart } from "@/lib/ui/charts/LineChart";
import { toIndexedPoints } from "@/lib/ui/charts/lineGeometry";
import { Column, Row } from "@/lib/ui/Layout";
import { Notice } from "@/lib/ui/Notice";
import { Text } from "@/lib/ui/Text";

import type { ReportSummary } from "./buildReportModel";
import { describeLoggedDays, describeMean } from "./describeFigures";
import { listKeyFigures, type KeyFigure } from "./listKeyFigures";
import { useReportSummary } from "./useReportSummary";

const CHART_HEIGHT = 48;
/** At a larger font size two tiles no longer fit in a row, and they stack. */
const MIN_TILE_WIDTH = 110;

function KeyFigureTile({ label, value, qualifier, detail }: KeyFigure): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column gap={0} accessible style={[styles.figure, { flexBasis }]}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="value">
        {value}
        {qualifier !== undefined && (
          <Text variant="label" color="secondary">{`  ${qualifier}`}</Text>
        )}
      </Text>
      <Text variant="label" color="secondary">
        {detail}
      </Text>
    </Column>
  );
}

function SummaryFigures({ summary }: { summary: ReportSummary }): ReactElement {
  const t = useTranslate();
  const { loggedDays, scoreSeries, scoreType } = summary;
  const warningDayCount = loggedDays.filter((day) => day.warningSigns.length > 0).length;
  if (loggedDays.length === 0) {
    return (
      <Notice
        tone="caution"
        title={t("report.builder.emptyTitle")}
        message={t("report.builder.emptyMessage")}
      />
    );
  }
  return (
    <>
      {scoreSeries.latest && (
        <Column gap={4}>
          <LineChart
            points={toIndexedPoints(scoreSeries.values)}
            axisOptions={{ includedValues: [0] }}
            plotHeight={CHART_HEIGHT}
          />
          <Text variant="caption" color="secondary">
            {`${scoreType} ${describeMean(scoreSeries, t)}`}
          </Text>
        </Column>
      )}
      <Row isWrapping align="flex-start">
        {listKeyFigures(summary).map((figure) => (
          <KeyFigureTile key={figure.label} {...figure} />
        ))}
      </Row>
      {warningDayCount > 0 && (
        <Notice
          tone="caution"
          message={t("report.builder.warningDays", { count: warningDayCount })}
        />
      )}
    </>
  );
}

/** The top of page one. Looking at it uses no free report. */
export function ReportSummaryCard({ request }: { request: ReportRequest }): ReactElement {
  const state = useReportSummary(request);
  return (
    <Card isHero style={state.status === "loading" && styles.loadingCard}>
      <Column gap={2}>
        <Text variant="heading" role="heading">
          {formatDateRange(request.range)}
        </Text>
        {state.status === "ready" && (
          <Text variant="caption" color="secondary">
            {describeLoggedDays(state.summary)}
          </Text>
        )}
      </Column>
      {state.status === "ready" ? (
        <SummaryFigures summary={state.summary} />
      ) : (
        <RangePlaceholder status={state.status} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: "45%" },
  // About the height of the loaded card, so that the switches beneath it do not jump.
  loadingCard: { minHeight: 310 },
});
