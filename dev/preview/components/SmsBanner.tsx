import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import {useStore} from 'zustand';

import {activityStore, dismissSms} from '../device/activityStore';
import styles from './SmsBanner.module.css';

/** Sits where a phone shows its keyboard, so the header and the code field stay visible. */
export function SmsBanner() {
  const smsText = useStore(activityStore, activity => activity.smsText);
  if (smsText === null) {
    return null;
  }

  return (
    <div className={styles.banner} role="status" aria-label="Incoming SMS">
      <span className={styles.icon}>
        <MessageCircle size={22} color="white" fill="white" />
      </span>
      <div className={styles.message}>
        <strong>Messages</strong>
        <p dir="auto">{smsText}</p>
      </div>
      <button aria-label="Dismiss SMS" onClick={dismissSms}>
        <X size={18} />
      </button>
    </div>
  );
}
