{# Mail clients need tables and inline styles. The colors are the app's theme tokens. -#}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ content.subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page, .code { background: #101316 !important; }
      .card { background: #1B1F23 !important; }
      .primary { color: #F2F4F6 !important; }
      .secondary { color: #A3ADB8 !important; }
      .brand { color: #6FD0D0 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#F2F3F5">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" style="padding:32px 16px">
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
          <tr>
            <td style="padding:20px 28px;border-radius:16px 16px 0 0;background:#0B6468;color:#FFFFFF;font-size:21px;font-weight:700">Bellside</td>
          </tr>
          <tr>
            <td class="card" style="padding:28px;border-radius:0 0 16px 16px;background:#FFFFFF">
              <h1 class="primary" style="margin:0 0 16px;color:#14181C;font-size:24px;line-height:30px">{{ content.heading }}</h1>
              {%- for paragraph in content.paragraphs %}
              <p class="primary" style="margin:0 0 16px;color:#14181C;font-size:16px;line-height:24px">{{ paragraph }}</p>
              {%- endfor %}
              <table role="presentation" cellpadding="0" cellspacing="0" style="margin:24px 0">
                <tr>
                  <td style="border-radius:12px;background:#0B6468">
                    <a href="{{ content.action_url }}" style="display:inline-block;padding:14px 24px;color:#FFFFFF;font-size:16px;font-weight:600;text-decoration:none">{{ content.action_label }}</a>
                  </td>
                </tr>
              </table>
              {%- if let Some(code) = content.code %}
              <p class="secondary" style="margin:0 0 8px;color:#59636E;font-size:14px;line-height:20px">Or enter this code in the app:</p>
              <p class="code primary" style="margin:0 0 24px;padding:16px;border-radius:12px;background:#F2F3F5;color:#14181C;font-size:24px;font-weight:700;letter-spacing:3px;text-align:center">{{ code }}</p>
              {%- endif %}
              <p class="secondary" style="margin:0;color:#59636E;font-size:14px;line-height:20px">{{ content.footnote }}</p>
            </td>
          </tr>
          <tr>
            <td class="secondary" style="padding:20px 28px 0;color:#59636E;font-size:13px;line-height:18px">
              If the button doesn't work, paste this address into your browser:<br>
              <a class="brand" href="{{ content.action_url }}" style="color:#0B6468;word-break:break-all">{{ content.action_url }}</a>
            </td>
          </tr>
        </table>
      </td>
    </tr>
  </table>
</body>
</html>
