/** Loads this page again in a phone-sized iframe, so that window dimensions and modals fit it. */
export function PhoneFrame() {
  return (
    <div className="phone-backdrop">
      <iframe className="phone-frame" title="Tessera" src={window.location.href} />
      <button className="dev-button" onClick={() => window.frames[0]?.emitSamplePush()}>
        Send a sample push
      </button>
    </div>
  );
}
