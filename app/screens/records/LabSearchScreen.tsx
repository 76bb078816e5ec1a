import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { FlatList, ScrollView, StyleSheet, View } from "react-native";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackFrame, useStackListStyle } from "@/app/navigation/StackScreen";
import { listTags, searchLabReports } from "@/lib/domain/labs/searchLabReports";
import { buildSearchText } from "@/lib/features/labs/describeLabReport";
import { LabReportRow } from "@/lib/features/labs/LabReportRow";
import { useDocument } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Chip } from "@/lib/ui/Chip";
import { EmptyState } from "@/lib/ui/EmptyState";
import { ListCardItem } from "@/lib/ui/ListCardItem";
import { TextField } from "@/lib/ui/TextField";
import { SCREEN_INSET } from "@/lib/ui/theme/metrics";

export function LabSearchScreen({ navigation }: StackScreenProps<"LabSearch">): ReactElement {
  const t = useTranslate();
  const listStyle = useStackListStyle();
  const labReports = useDocument("labReports");
  const [text, setText] = useState("");
  const [tag, setTag] = useState<string | null>(null);
  const query = useDeferredValue(text);
  const tags = useMemo(() => listTags(labReports), [labReports]);
  const matches = useMemo(
    () => searchLabReports(labReports, { query, tag }, (report) => buildSearchText(report, t)),
    [labReports, query, tag, t],
  );

  function clearSearch(): void {
    setText("");
    setTag(null);
  }

  return (
    <StackFrame title={t("records.labs.search")}>
      <View style={styles.field}>
        <TextField
          autoFocus
          label={t("records.labs.searchLabel")}
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          returnKeyType="search"
        />
      </View>
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tags}
        >
          {tags.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              accessibilityLabel={t("records.labs.tagFilter", { name })}
              isSelected={name === tag}
              onPress={() => setTag(name === tag ? null : name)}
            />
          ))}
        </ScrollView>
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listStyle, styles.list]}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t("records.labs.noMatches")}
            message={t("records.labs.noMatchesHint")}
          >
            <Button
              variant="secondary"
              label={t("records.labs.clearSearch")}
              onPress={clearSearch}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) => (
          <ListCardItem index={index} itemCount={matches.length}>
            <LabReportRow
              labReport={item}
              onPress={() => navigation.navigate("LabReportDetail", { labReportId: item.id })}
            />
          </ListCardItem>
        )}
      />
    </StackFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_INSET },
  tags: { gap: 8, paddingHorizontal: SCREEN_INSET, paddingVertical: 6 },
  list: { gap: 0 },
});
