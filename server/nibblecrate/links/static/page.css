@font-face {
    font-family: Fredoka;
    font-weight: 600;
    font-display: swap;
    src: url('Fredoka-SemiBold.ttf');
}

@font-face {
    font-family: Nunito;
    font-weight: 600;
    font-display: swap;
    src: url('Nunito-SemiBold.ttf');
}

:root {
    color-scheme: light dark;
    --background: #fff8ee;
    --surface: #ffffff;
    --border: #f0e4d2;
    --text: #2b2140;
    --text-secondary: #655c75;
    --primary: #17804f;
    --primary-shadow: #0f5e39;
    --primary-text: #17804f;
    --title-font: Fredoka, ui-rounded, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #1b152b;
        --surface: #292140;
        --border: #3b3157;
        --text: #fff8ee;
        --text-secondary: #b8afcb;
        --primary-text: #5bd08a;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    background: var(--background);
    color: var(--text-secondary);
    font-family: Nunito, ui-rounded, system-ui, sans-serif;
    font-weight: 600;
    line-height: 1.4;
    text-align: center;
    text-wrap: balance;
}

header {
    padding: 24px 16px 56px;
    background:
        repeating-conic-gradient(from 7.5deg at 50% 55%, rgb(255 255 255 / 6%) 0 15deg, transparent 15deg 30deg),
        radial-gradient(circle at 50% 55%, #7250e6, #2c1b6b 130%);
}

.wordmark {
    color: #ffffff;
    font: 600 1.5rem var(--title-font);
}

.mascot {
    display: block;
    width: auto;
    height: clamp(96px, 20vh, 176px);
    margin: 16px auto 0;
}

@media (prefers-reduced-motion: no-preference) {
    .mascot {
        animation: bob 1.2s ease-in-out 4 alternate;
    }
}

@keyframes bob {
    to {
        transform: translateY(-8px);
    }
}

main {
    width: min(100% - 32px, 26rem);
    margin: -32px auto 0;
    padding: 24px 20px;
    border: 2px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
}

h1 {
    margin-bottom: 8px;
    color: var(--text);
    font: 600 2rem/1.15 var(--title-font);
}

a:focus-visible {
    outline: 3px solid var(--text);
    outline-offset: 3px;
}

.button {
    display: grid;
    place-items: center;
    min-height: 50px;
    margin-top: 24px;
    padding: 8px 16px;
    border-radius: 18px;
    background: var(--primary);
    box-shadow: 0 4px var(--primary-shadow);
    color: #ffffff;
    font: 600 1.125rem var(--title-font);
    text-decoration: none;
}

.button:active {
    box-shadow: none;
    transform: translateY(4px);
}

.instructions {
    margin-top: 28px;
    padding-top: 20px;
    border-top: 2px solid var(--border);
    font-size: 0.875rem;
}

.code {
    margin-top: 12px;
    padding: 12px 4px;
    border: 2px dashed var(--border);
    border-radius: 18px;
    background: var(--background);
    color: var(--text);
    font: 600 clamp(1.25rem, 6.5vw, 1.75rem) var(--title-font);
    letter-spacing: 0.06em;
    -webkit-user-select: all;
    user-select: all;
}

/* Margins separate the groups, so a copied code has no spaces. */
.code span {
    display: inline-block;
    margin: 0 0.2em;
}

footer {
    padding: 24px 16px;
    font-size: 0.875rem;
}

footer a {
    display: inline-block;
    padding: 12px;
    color: var(--primary-text);
    font: 600 1.125rem var(--title-font);
    text-underline-offset: 4px;
}
