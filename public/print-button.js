// The poster's button, which shows only where scripts run.
Object.assign(document.querySelector('button'), { hidden: false, onclick: () => window.print() });
