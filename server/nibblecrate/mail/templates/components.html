{# Styles are inline and layout uses tables, because many mail clients drop style sheets. Classes apply dark mode. #}
{% set title_font = "font-family: Fredoka, ui-rounded, Helvetica, Arial, sans-serif; font-weight: 600;" %}
{% set text_font = "font-family: Nunito, ui-rounded, Helvetica, Arial, sans-serif;" %}
{% set code_font = "font-family: ui-monospace, Menlo, Consolas, monospace; font-weight: 700;" %}

{% macro paragraph(font_size=16) %}
<p class="secondary" style="margin: 12px 0 0; color: #655C75; {{ text_font }} font-size: {{ font_size }}px; line-height: 1.45;">{{ caller() }}</p>
{% endmacro %}

{% macro button(url, label) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin: 24px 0;">
    <tr>
        <td align="center" bgcolor="#17804F" style="border-bottom: 4px solid #0F5E39; border-radius: 18px; mso-padding-alt: 14px 16px;">
            <a href="{{ url }}" style="display: block; padding: 14px 16px; color: #FFFFFF; {{ title_font }} font-size: 18px; line-height: 22px; text-decoration: none;">{{ label }}</a>
        </td>
    </tr>
</table>
{% endmacro %}

{% macro code_box(code) %}
<p class="background text border" translate="no" style="margin: 12px 0 0; padding: 12px 4px; border: 2px dashed #F0E4D2; border-radius: 18px; background-color: #FFF8EE; color: #2B2140; {{ code_font }} font-size: 24px; letter-spacing: 2px; -webkit-user-select: all; user-select: all;">{{ code }}</p>
{% endmacro %}
