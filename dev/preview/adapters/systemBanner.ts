const VISIBLE_DURATION_MS = 10_000;

/** Stands in for interface that the operating system draws: a notification or the share sheet. */
export function showSystemBanner(
  testId: string,
  title: string,
  message: string,
  onTap?: () => void,
): void {
  const banner = document.createElement('button');
  banner.dataset.testid = testId;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 10000;
    width: calc(100% - 16px); padding: 14px 16px; border: 0; border-radius: 20px;
    background: #F2F3F7; color: #111827; font: 14px/1.4 system-ui; text-align: left;
    white-space: pre-line; box-shadow: 0 12px 32px #0005; cursor: pointer`;
  banner.append(Object.assign(document.createElement('b'), { textContent: title }), `\n${message}`);
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}
