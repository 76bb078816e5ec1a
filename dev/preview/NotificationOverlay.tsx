import { useEffect, useState, type ReactElement } from "react";
import { Modal, ScrollView } from "react-native";

import { REMINDER_PRESENTATION, reminderActionSchema } from "@/lib/contracts/reminder";
import { useTimeZone } from "@/lib/features/shell/storeHooks";
import { useTimeFormatter } from "@/lib/features/shell/useTimeFormatter";
import { toLocalDateTime } from "@/lib/time/zonedTime";
import { Button } from "@/lib/ui/Button";
import { Card } from "@/lib/ui/Card";
import { Icon } from "@/lib/ui/Icon";
import { IconButton } from "@/lib/ui/IconButton";
import { Row } from "@/lib/ui/Layout";
import { Text } from "@/lib/ui/Text";
import { SCREEN_INSET } from "@/lib/ui/theme/metrics";
import { createStyles } from "@/lib/ui/theme/ThemeContext";
import { Touchable } from "@/lib/ui/Touchable";

import { useObservable } from "../createObservable";
import type { DisplayedReminder } from "../NotificationSimulator";
import { previewNotifications } from "./createPreviewNotifications";

const DELIVERY_INTERVAL_MS = 1000;

type CardProps = { notification: DisplayedReminder; onOpen: () => void };

function NotificationCard({ notification, onOpen }: CardProps): ReactElement {
  const styles = useStyles();
  const formatTime = useTimeFormatter();
  const { id, title, body, target } = notification.reminder;
  const { time } = toLocalDateTime(Date.parse(notification.displayedAt), useTimeZone());

  function openNotification(): void {
    onOpen();
    previewNotifications.pressBody(notification);
  }

  return (
    <Card style={styles.card}>
      <Row gap={0} align="flex-start">
        <Touchable onPress={openNotification} style={styles.content}>
          <Text variant="caption" color="secondary">{`Ebbline · ${formatTime(time)}`}</Text>
          <Text variant="bodyStrong">{title}</Text>
          <Text color="secondary">{body}</Text>
        </Touchable>
        <IconButton
          icon="close"
          label="Swipe away"
          onPress={() => previewNotifications.swipeAway(id)}
        />
      </Row>
      {REMINDER_PRESENTATION[target.kind].hasActions && (
        <Row isWrapping>
          {reminderActionSchema.options.map((action) => (
            <Button
              key={action}
              variant="text"
              label={previewNotifications.labels?.actions[action] ?? action}
              onPress={() => void previewNotifications.pressAction(notification, action)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

/** A count at the top edge, as in Android's status bar, which opens the notification drawer. */
function NotificationDrawer(props: { notifications: DisplayedReminder[] }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = (): void => setIsOpen(false);
  const count = props.notifications.length;

  if (!isOpen) {
    return (
      <Touchable aria-label="Open notifications" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="notifications" size={13} color="onAccent" />
        <Text variant="captionStrong" color="onAccent">
          {count === 1 ? "1 reminder" : `${count} reminders`}
        </Text>
      </Touchable>
    );
  }
  return (
    <Modal transparent onRequestClose={closeDrawer}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.drawer}>
        {[...props.notifications].reverse().map((notification) => (
          <NotificationCard
            key={notification.reminder.id}
            notification={notification}
            onOpen={closeDrawer}
          />
        ))}
        <Button variant="secondary" label="Close notifications" onPress={closeDrawer} />
      </ScrollView>
    </Modal>
  );
}

export function NotificationOverlay(): ReactElement | null {
  const notifications = useObservable(previewNotifications.drawer);
  useEffect(() => {
    const timer = setInterval(
      () => previewNotifications.deliverDueReminders(),
      DELIVERY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return notifications.length > 0 ? <NotificationDrawer notifications={notifications} /> : null;
}

const useStyles = createStyles((colors) => ({
  tab: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: colors.accentFill,
  },
  scrim: { backgroundColor: colors.scrim },
  drawer: { width: "100%", maxWidth: 480, alignSelf: "center", gap: 8, padding: SCREEN_INSET },
  card: { gap: 0, padding: 8 },
  content: { flex: 1, gap: 2, padding: 8 },
}));
