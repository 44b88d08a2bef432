@import "tailwindcss";
@import "uniwind";

@theme static {
  --font-body: "SourceSans3_400Regular";
  --font-strong: "SourceSans3_600SemiBold";
  --font-title: "Montserrat_600SemiBold";
  --font-display: "Montserrat_700Bold";

  --radius-control: 12px;
  --radius-card: 16px;
  --radius-dialog: 24px;
  --container-column: 640px;

  --color-accent-fill: #3c6ec8;
  --color-danger-fill: #c03636;
  --color-on-fill: #ffffff;
  --color-outline: #8a8a8a;
  --color-grid: #6fa0e1;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-surface: #f3f3f3;
      --color-raised: #ffffff;
      --color-border: #dadada;
      --color-text: #1e1e1e;
      --color-muted: #666666;
      --color-accent: #3264be;
      --color-accent-soft: #e8eef8;
      --color-danger: #c03636;
      --color-danger-soft: #fbeded;
      --color-warning: #7a4b00;
      --color-warning-soft: #fff1d0;
      --color-previous: #d93430;
      --color-next: #2e8b36;
      --color-field: #f7f9fc;
      --color-lines: #5d6470;
    }

    @variant dark {
      --color-background: #131313;
      --color-surface: #1e1e1e;
      --color-raised: #242424;
      --color-border: #333333;
      --color-text: #ffffff;
      --color-muted: #b3b3b3;
      --color-accent: #8fb4f5;
      --color-accent-soft: #1f2b42;
      --color-danger: #f28b8b;
      --color-danger-soft: #3a1e1e;
      --color-warning: #f5c869;
      --color-warning-soft: #382c12;
      --color-previous: #ff7a73;
      --color-next: #66c46d;
      --color-field: #1b1e24;
      --color-lines: #a9b0bc;
    }
  }
}
