"""Senders that record what the server sends."""

from jaras.core.senders import PushOutcome


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    async def send_mail(self, mail):
        self.mails.append(mail)


class RecordingPushSender:
    def __init__(self):
        self.messages = []
        self.outcome = PushOutcome.SENT

    async def send_messages(self, messages):
        self.messages.extend(messages)
        return [self.outcome] * len(messages)
