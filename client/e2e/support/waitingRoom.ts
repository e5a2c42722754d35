import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { getGroup } from './locators';

export const TV = { viewport: { width: 1920, height: 1080 } };

export const getNowServing = (page, doctorName = 'Dr Anika Rao') =>
  getGroup(getGroup(page, doctorName), 'Now serving');

export async function callNext(clinic, { id }) {
  const { schedule } = await clinic.owner.get(`/schedules/${id}`);
  return clinic.owner.post(`/schedules/${id}/call-next`, {
    expectedNowServingId: schedule.nowServingAppointmentId,
  });
}

export function decodeQrCode(screenshot) {
  const { data, width, height } = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Clicks `button`, and resolves to the HTML of the document that the browser starts to print. */
export async function capturePrintedHtml(button) {
  const page = button.page();
  await page.addInitScript(() =>
    addEventListener('beforeprint', () => (top.printedHtml = frameElement.srcdoc)),
  );
  await button.click();
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
}

/**
 * Reloads `page` with a log of its chimes and speech. Headless Chromium has no voices, so this
 * supplies a remote and a local one and ends each utterance itself.
 */
export async function recordSounds(page) {
  const sounds = [];
  await page.exposeFunction('recordSound', (sound) => sounds.push(sound));
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      window.recordSound('chime');
      start.call(this);
    };
    window.SpeechSynthesisUtterance = Object;
    speechSynthesis.getVoices = () => [
      { voiceURI: 'remote', lang: 'en-US', localService: false, default: true },
      { voiceURI: 'local', lang: 'en-GB', localService: true },
    ];
    speechSynthesis.speak = ({ text, voice, onend }) => {
      window.recordSound(`${voice.voiceURI}: ${text}`);
      setTimeout(onend);
    };
  });
  await page.reload();
  return sounds;
}
