const CLOCK_STEPS = { '+15 min': 15, '+61 min': 61, '+1 day': 1440 };

function Checkbox({ label, isChecked, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

function PermissionCheckbox({ label, adapter }) {
  return (
    <Checkbox
      label={label}
      isChecked={adapter.getState().permissionAnswer === 'granted'}
      onChange={isAllowed =>
        adapter.setPermissionAnswer(isAllowed ? 'granted' : 'denied')
      }
    />
  );
}

/** Controls the simulated phone's clock, network, permission answers and text size. */
export function DeviceControls({
  phone: { adapters, services, setTextScale },
}) {
  const {
    clock,
    networkMonitor,
    deviceCalendar,
    localNotifications,
    backgroundScheduler,
  } = adapters;

  function reopenApp() {
    services.lifecycle.enterBackground();
    services.lifecycle.enterForeground();
  }

  return (
    <section>
      <h2>This phone</h2>
      <p>{new Date(clock.getNow()).toLocaleString()}</p>
      {Object.entries(CLOCK_STEPS).map(([label, minuteCount]) => (
        <button key={label} onClick={() => clock.advanceMinutes(minuteCount)}>
          {label}
        </button>
      ))}
      <button onClick={() => clock.setNow(new Date().toISOString())}>
        Now
      </button>
      <Checkbox
        label="Clock is a day ahead by mistake"
        isChecked={clock.getOffsetMinutes() !== 0}
        onChange={isWrong => clock.setOffsetMinutes(isWrong ? 1440 : 0)}
      />
      <Checkbox
        label="Online"
        isChecked={networkMonitor.isOnline()}
        onChange={networkMonitor.setOnline}
      />
      <PermissionCheckbox
        label="Allow calendar access"
        adapter={deviceCalendar}
      />
      <PermissionCheckbox
        label="Allow notifications"
        adapter={localNotifications}
      />
      <Checkbox
        label="200% text"
        onChange={isLarge => setTextScale(isLarge ? 2 : 1)}
      />
      <button onClick={reopenApp}>Leave and reopen the app</button>
      <button onClick={backgroundScheduler.runTask}>
        Run the background task
      </button>
    </section>
  );
}
