<a class="button" href="{{ links.app_store }}">{{ _("Download on the App Store") }}</a>
<a class="button" href="{{ links.play_store }}">{{ _("Get it on Google Play") }}</a>
<a class="button secondary" href="{{ links.app }}">{{ _("I already have the app") }}</a>
