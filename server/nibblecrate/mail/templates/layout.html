{% from "components.html" import paragraph, title_font %}
<!doctype html>
<html lang="en-GB">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>{{ subject }}</title>
    <style>
        @media screen {
            @font-face { font-family: Fredoka; font-weight: 600; font-display: swap; src: url("{{ static_url }}/Fredoka-SemiBold.ttf"); }
            @font-face { font-family: Nunito; font-display: swap; src: url("{{ static_url }}/Nunito-SemiBold.ttf"); }
        }
    </style>
    <style>
        @media (prefers-color-scheme: dark) {
            .background { background-color: #1B152B !important; }
            .surface { background-color: #292140 !important; }
            .border { border-color: #3B3157 !important; }
            .text { color: #FFF8EE !important; }
            .secondary { color: #B8AFCB !important; }
        }
    </style>
</head>
<body class="background" style="margin: 0; background-color: #FFF8EE;">
    <div style="display: none;">{% block preview %}{% endblock %}</div>
    <table class="background" role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#FFF8EE">
        <tr>
            <td align="center" style="padding: 24px 16px;">
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word;">
                    <tr>
                        <td align="center" bgcolor="#5B3FD1" style="padding: 24px 20px 20px; border-radius: 24px 24px 0 0;">
                            <img src="{{ static_url }}/crate.png" alt="" width="96" height="100" style="display: block;">
                            <p style="margin: 8px 0 0; color: #FFFFFF; {{ title_font }} font-size: 24px;">Nibblecrate</p>
                        </td>
                    </tr>
                    <tr>
                        <td class="surface border" align="center" bgcolor="#FFFFFF" style="padding: 28px 20px 24px; border: 2px solid #F0E4D2; border-top: 0; border-radius: 0 0 24px 24px;">
                            <h1 class="text" style="margin: 0; color: #2B2140; {{ title_font }} font-size: 28px; line-height: 1.2;">{% block title %}{% endblock %}</h1>
                            {% block content %}{% endblock %}
                        </td>
                    </tr>
                    <tr>
                        <td align="center" style="padding: 8px 20px 0;">
                            {% call paragraph(13) %}{% block footnote %}{% endblock %}{% endcall %}
                            {% call paragraph(13) %}Every brave bite earns a surprise.{% endcall %}
                        </td>
                    </tr>
                </table>
            </td>
        </tr>
    </table>
</body>
</html>
