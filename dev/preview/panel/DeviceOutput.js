function formatInstant(instant) {
  return new Date(instant).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
}

function openHtmlDocument(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

function ListSection({ title, items }) {
  return (
    <section>
      <h2>{`${title} (${items.length})`}</h2>
      <ul>
        {items.map(
          ({ text, detail, buttonLabel, onClick, onSnooze }, index) => (
            <li key={index}>
              {text}{' '}
              {onClick && <button onClick={onClick}>{buttonLabel}</button>}{' '}
              {onSnooze && <button onClick={onSnooze}>Snooze</button>}
              <small>{detail}</small>
            </li>
          ),
        )}
      </ul>
    </section>
  );
}

/** What the app handed to the simulated phone: notifications, events, documents and links. */
export function DeviceOutput({ adapters }) {
  const {
    localNotifications,
    deviceCalendar,
    pdfRenderer,
    inAppBrowser,
    systemLinks,
  } = adapters;
  const describeNotification = ({ title, body, at }) => ({
    text: title,
    detail: `${body}\n${formatInstant(at)}`,
  });

  return (
    <>
      <ListSection
        title="Notifications"
        items={localNotifications.getDisplayed().map(notification => ({
          ...describeNotification(notification),
          buttonLabel: 'Press',
          onClick: () => localNotifications.pressNotification(notification.id),
          onSnooze:
            notification.canSnooze &&
            (() => localNotifications.snoozeNotification(notification.id)),
        }))}
      />
      <ListSection
        title="Scheduled reminders"
        items={localNotifications.getScheduled().map(describeNotification)}
      />
      <ListSection
        title="Calendar"
        items={deviceCalendar
          .getEvents()
          .map(({ id, title, start, location }) => ({
            text: title,
            detail: [formatInstant(start), location]
              .filter(Boolean)
              .join(' · '),
            buttonLabel: 'Delete',
            onClick: () => deviceCalendar.deleteEventAsUser(id),
          }))}
      />
      <ListSection
        title="PDFs, links and calls"
        items={[
          ...pdfRenderer.getDocuments().map(({ fileName, html }) => ({
            text: `${fileName}.pdf`,
            buttonLabel: 'Open',
            onClick: () => openHtmlDocument(html),
          })),
          ...[...inAppBrowser.getCalls(), ...systemLinks.getCalls()].map(
            ({ method, url, phoneNumber }) => ({
              text: method,
              detail: url ?? phoneNumber,
            }),
          ),
        ]}
      />
    </>
  );
}
