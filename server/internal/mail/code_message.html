<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Yardlight code</title>
  </head>
  <body
    style="
      margin: 0;
      padding: 24px 16px;
      background: #f6f9f7;
      color: #111827;
      font:
        16px/1.5 system-ui,
        Arial,
        sans-serif;
    "
  >
    <div
      style="
        max-width: 400px;
        margin: 0 auto;
        padding: 28px;
        border: 1px solid #e3e8e5;
        border-radius: 24px;
        background: #ffffff;
      "
    >
      <h1 style="margin: 0 0 12px; color: #047857; font-size: 24px">Yardlight</h1>
      <p style="margin: 0">Here is your code to sign in:</p>
      <p
        style="
          margin: 16px 0;
          padding: 14px;
          border-radius: 16px;
          background: #d1fae5;
          color: #065f46;
          font-size: 34px;
          font-weight: 800;
          letter-spacing: 6px;
          text-align: center;
        "
      >
        {{.Code}}
      </p>
      <p style="margin: 0">
        Enter it in the app within {{.LifetimeMin}} minutes. It works once, and it’s just for you,
        so please don’t share it.
      </p>
      <p style="margin: 16px 0 0; color: #5b6472; font-size: 14px">
        Didn’t ask for a code? You can ignore this e-mail.
      </p>
    </div>
  </body>
</html>
