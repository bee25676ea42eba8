import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DeviceControls } from './DeviceControls';
import { DeviceOutput } from './DeviceOutput';
import { MailSections } from './MailSections';

const REFRESH_MILLISECONDS = 500;

function Preview() {
  const frameRef = useRef(null);
  const [{ phone }, setSnapshot] = useState({});

  useEffect(() => {
    const timer = setInterval(
      () => setSnapshot({ phone: frameRef.current.contentWindow.goldcrest }),
      REFRESH_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <iframe
        ref={frameRef}
        title="Phone"
        src={`phone.html${window.location.search}`}
      />
      <aside>
        <MailSections />
        {phone && <DeviceControls phone={phone} />}
        {phone && <DeviceOutput adapters={phone.adapters} />}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')).render(<Preview />);
