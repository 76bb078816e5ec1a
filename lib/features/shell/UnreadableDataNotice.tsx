import type { ReactElement } from "react";

import { hydrateStorage } from "@/lib/data/storage/loadStorage";
import { KEY_PREFIX } from "@/lib/data/storage/registry";
import { common } from "@/lib/i18n/en/common";
import { formatMonth } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

import { useAppDispatch, useAppSelector } from "./storeHooks";

const MAX_LISTED_NAME_COUNT = 4;

function hasDisplayName(name: string): name is keyof typeof common.unreadable.names {
  return name in common.unreadable.names;
}

export function describeKey(key: string, t: Translate): string {
  const [storedName = "", month] = key.slice(KEY_PREFIX.length).split("/");
  const name = t(`common.unreadable.names.${hasDisplayName(storedName) ? storedName : "other"}`);
  return month ? t("common.unreadable.partition", { name, month: formatMonth(month) }) : name;
}

export function UnreadableDataNotice(): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const keys = useAppSelector((state) => state.storage.unreadableKeys);
  if (keys.length === 0) return null;

  const names = keys.slice(0, MAX_LISTED_NAME_COUNT).map((key) => describeKey(key, t));
  return (
    <Notice
      tone="caution"
      title={t("common.unreadable.title")}
      message={t("common.unreadable.message", { names: names.join(", ") })}
    >
      <Button
        variant="secondary"
        label={t("common.retry")}
        onPress={() => void dispatch(hydrateStorage())}
      />
    </Notice>
  );
}
