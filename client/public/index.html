<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Win the permit, gather the crew, and know who has the stove." />
    <title>Trailmuster</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      :root { --page: #f8fafc; --text: #0f172a; --quiet: #56657a; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #0b1220; --text: #f1f5f9; --quiet: #a3b1c6; }
      }
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: var(--page); }
      #root { display: flex; }
      #splash { box-sizing: border-box; max-width: 22rem; max-height: 100%; margin: auto; padding: 24px; overflow: auto; text-align: center; text-wrap: balance; font: 1rem/1.4 system-ui, sans-serif; color: var(--quiet); }
      #splash h1 { margin: 16px 0 8px; font-size: 1.75rem; letter-spacing: -0.5px; color: var(--text); }
      #splash p { margin: 0 0 32px; }
      /* A start from the cache ends before this shows. */
      #splash small { display: block; font-size: 0.875rem; animation: reveal 1s step-end; }
      @keyframes reveal { from { visibility: hidden; } }
      @media (scripting: none) { #splash small { display: none; } }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Shows while the first bundle downloads. React's first render replaces it. -->
      <main id="splash">
        <svg width="80" height="80" viewBox="0 0 1024 1024" fill="white" aria-hidden="true">
          <rect width="1024" height="1024" rx="230" fill="#2563eb" />
          <circle cx="300" cy="316" r="58" />
          <path d="M132 736 312 446 404 594 316 736Z" opacity="0.7" />
          <path d="M290 736 590 256 892 736Z" />
          <path d="M560 770 668 660 520 580 612 500 566 452" fill="none" stroke="#2563eb" stroke-width="36" stroke-linecap="round" stroke-linejoin="round" />
        </svg>
        <h1>Trailmuster</h1>
        <p>Win the permit, gather the crew, and know who has the stove.</p>
        <small>Loading. A first visit can take a minute on a weak signal. If it takes longer, reload.</small>
        <noscript>Trailmuster needs JavaScript.</noscript>
      </main>
    </div>
  </body>
</html>
