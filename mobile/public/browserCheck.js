// Runs before the app, in any browser, and so is served as it stands and written in ES5.
(function () {
  var TEXTS = {
    en: {
      tooOld: 'This browser is too old',
      needed:
        'Paperless Meeting needs Safari 18 (iPadOS or iOS 18), Chrome or Edge 126, Firefox 126, or newer. Update this browser, or open the link on another device.',
      restricted: 'This browser has a feature turned off',
      allow:
        'Paperless Meeting needs WebAssembly and website storage. Turn off Lockdown Mode or cookie blocking for this site, or open the link on another device.',
      notLoaded: 'Paperless Meeting did not load',
      reload: 'Check the connection, then reload this page.',
    },
    de: {
      tooOld: 'Dieser Browser ist zu alt',
      needed:
        'Paperless Meeting braucht mindestens Safari 18 (iPadOS oder iOS 18), Chrome oder Edge 126 oder Firefox 126. Aktualisieren Sie den Browser oder öffnen Sie den Link auf einem anderen Gerät.',
      restricted: 'In diesem Browser ist eine Funktion ausgeschaltet',
      allow:
        'Paperless Meeting braucht WebAssembly und Websitedaten. Schalten Sie den Blockierungsmodus oder die Cookie-Sperre für diese Seite aus oder öffnen Sie den Link auf einem anderen Gerät.',
      notLoaded: 'Paperless Meeting wurde nicht geladen',
      reload: 'Prüfen Sie die Verbindung und laden Sie die Seite neu.',
    },
    ja: {
      tooOld: 'このブラウザーは古すぎます',
      needed:
        'Paperless Meeting には Safari 18（iPadOS または iOS 18）、Chrome か Edge 126、Firefox 126 以降が必要です。ブラウザーを更新するか、別の端末でリンクを開いてください。',
      restricted: 'このブラウザーでは必要な機能がオフになっています',
      allow:
        'Paperless Meeting には WebAssembly とウェブサイトデータの保存が必要です。このサイトのロックダウンモードや Cookie のブロックをオフにするか、別の端末でリンクを開いてください。',
      notLoaded: 'Paperless Meeting を読み込めませんでした',
      reload: '接続を確認して、ページを再読み込みしてください。',
    },
  };

  /** What the app and pdf.js call. The first arrived with the oldest versions that pdf.js runs in. */
  var RECENT = [
    'URL.parse',
    'AbortSignal.any',
    'Promise.withResolvers',
    'Object.hasOwn',
    'Array.prototype.at',
    'Array.prototype.findLast',
    'Array.prototype.toSorted',
    'structuredClone',
    'OffscreenCanvas',
    'DecompressionStream',
    'ResizeObserver',
    'Worker',
  ];
  /** What a current browser lacks only by a setting. */
  var OPTIONAL = ['WebAssembly', 'indexedDB', 'localStorage'];

  function has(path) {
    try {
      return !!path.split('.').reduce(function (owner, name) {
        return owner[name];
      }, window);
    } catch (_blocked) {
      return false;
    }
  }

  var root = document.getElementById('root');

  function say(title, advice) {
    var language = String(navigator.language).slice(0, 2);
    if (!TEXTS[language]) language = 'en';
    var texts = TEXTS[language];
    document.documentElement.lang = language;
    root.innerHTML =
      '<main class="notice"><h1>' + texts[title] + '</h1><p>' + texts[advice] + '</p></main>';
  }

  function refuse(title, advice) {
    say(title, advice);
    // The app's scripts follow. Inside a template they do not run, so no seat is taken.
    document.write('<template>');
  }

  function explainBlankPage(event) {
    if (root.firstChild) return;
    if (event.error instanceof SyntaxError) say('tooOld', 'needed');
    else say('notLoaded', 'reload');
  }

  if (!RECENT.every(has)) refuse('tooOld', 'needed');
  else if (!OPTIONAL.every(has)) refuse('restricted', 'allow');
  else window.addEventListener('error', explainBlankPage, true);
})();
